INSERT INTO "content_revision" ("revision") VALUES (0);
--> statement-breakpoint
CREATE FUNCTION "increment_content_revision"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE "content_revision" SET "revision" = "revision" + 1;
	RETURN NULL;
END
$$;
--> statement-breakpoint
-- BEFORE makes every writer lock the revision row ahead of its content rows, in one order.
CREATE TRIGGER "content_items_increment_revision"
BEFORE INSERT OR UPDATE OF "data" OR DELETE OR TRUNCATE ON "content_items"
FOR EACH STATEMENT EXECUTE FUNCTION "increment_content_revision"();
