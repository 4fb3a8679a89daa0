import type { FastifyCorsOptions } from "@fastify/cors";
import type { FastifyHelmetOptions } from "@fastify/helmet";
import { DAY, SECOND } from "@/domain/clock";

const SELF = "'self'";
// Photos and imported files reach the app as blob: and data: addresses.
const LOCAL_CONTENT = [SELF, "blob:", "data:"];

/** The web app may ask no other host for anything. */
export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // SQLite is WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF, "blob:"],
      // React Native for Web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: LOCAL_CONTENT,
      connectSrc: LOCAL_CONTENT,
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  // The operator's other hosts are not ours to bind to HTTPS.
  strictTransportSecurity: { includeSubDomains: false },
};

export function corsOptions(appUrls: string[] = []): FastifyCorsOptions {
  return {
    origin: appUrls,
    methods: ["GET", "POST", "PATCH", "DELETE"],
    exposedHeaders: ["retry-after"],
    maxAge: DAY / SECOND,
  };
}
