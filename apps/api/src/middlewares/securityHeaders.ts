import helmet from "helmet";

const SELF = "'self'";

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // SQLite runs as WebAssembly, in a worker.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF, "blob:"],
      imgSrc: [SELF, "data:", "blob:"],
      fontSrc: [SELF, "data:"],
      styleSrc: [SELF, "'unsafe-inline'"],
      // A coach may point the app at another server.
      connectSrc: [SELF, "https:", "http:", "data:", "blob:"],
      // A plan is printed from a frame.
      frameSrc: [SELF, "blob:"],
      // On localhost there is no https to upgrade to.
      upgradeInsecureRequests: null,
    },
  },
  crossOriginResourcePolicy: { policy: "cross-origin" },
  // The club's other hosts are not ours to bind.
  strictTransportSecurity: { includeSubDomains: false },
});
