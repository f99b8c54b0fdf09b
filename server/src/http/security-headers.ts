import type { FastifyHelmetOptions } from '@fastify/helmet';

export const SECURITY_HEADER_OPTIONS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    directives: {
      // The proxy terminates TLS; upgrading would break the admin page on a private HTTP address.
      upgradeInsecureRequests: null,
    },
  },
};
