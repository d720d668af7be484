import { createHmac, webcrypto } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";

const ALGORITHM = "HS256";
const REMEMBERED_TOKENS = 10_000;

export interface Caller {
  userId: string;
  sessionId: string;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

export class TokenSigner {
  private readonly key: Promise<webcrypto.CryptoKey>;
  /** A phone sends the same token every few seconds, and each check of a signature waits for another thread. */
  private readonly verified = new LRUCache<string, Claims>({ max: REMEMBERED_TOKENS });

  constructor(
    private readonly secret: string,
    private readonly accessSeconds: number,
  ) {
    const hmac = { name: "HMAC", hash: "SHA-256" };
    this.key = webcrypto.subtle.importKey("raw", Buffer.from(secret), hmac, false, ["sign", "verify"]);
  }

  async signAccessToken({ userId, sessionId }: Caller): Promise<string> {
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(userId)
      .setIssuedAt()
      .setExpirationTime(`${this.accessSeconds}s`)
      .sign(await this.key);
  }

  /** Gives nothing for a token that is forged, damaged or expired. */
  async readAccessToken(token: string): Promise<Caller | undefined> {
    const claims = this.verified.get(token) ?? (await this.verify(token));
    return claims && claims.exp * 1000 > Date.now() ? { userId: claims.sub, sessionId: claims.sid } : undefined;
  }

  private async verify(token: string): Promise<Claims | undefined> {
    const checked = await jwtVerify<Claims>(token, await this.key, { algorithms: [ALGORITHM] }).catch(() => undefined);
    if (checked) this.verified.set(token, checked.payload);
    return checked?.payload;
  }

  /** Derived and not drawn, so that a retried refresh gets the same token although only its hash is stored. */
  successorOf(refreshToken: string): string {
    return createHmac("sha256", this.secret).update(`successor:${refreshToken}`).digest("base64url");
  }
}
