import { createHmac, webcrypto } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";

const ALGORITHM = "HS256";

export interface Caller {
  userId: string;
  sessionId: string;
}

export class TokenSigner {
  private readonly key: Promise<webcrypto.CryptoKey>;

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
    const key = await this.key;
    const verified = await jwtVerify<{ sub: string; sid: string }>(token, key, { algorithms: [ALGORITHM] }).catch(
      () => undefined,
    );
    return verified && { userId: verified.payload.sub, sessionId: verified.payload.sid };
  }

  /** Derived and not drawn, so that a retried refresh gets the same token although only its hash is stored. */
  successorOf(refreshToken: string): string {
    return createHmac("sha256", this.secret).update(`successor:${refreshToken}`).digest("base64url");
  }
}
