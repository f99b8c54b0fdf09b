CREATE TABLE "apple_authorizations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"client_id" text NOT NULL,
	"credential_type" text NOT NULL,
	"encrypted_credential" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_identity_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "apple_authorizations" ADD CONSTRAINT "apple_authorizations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_authorizations_user_id_index" ON "apple_authorizations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "apple_authorizations_credential_type_created_at_index" ON "apple_authorizations" USING btree ("credential_type","created_at");