import { ApiError, type ApiErrorCode } from "@detent/domain/api";
import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from "jose";

const CLOCK_TOLERANCE_SEC = 30;
/** jose's codes for a key set that could not be fetched. Its other errors are faults of the token. */
const JWKS_FETCH_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

export interface IdTokenClaims extends JWTPayload {
  sub: string;
  email?: string;
}

interface VerificationOptions {
  getVerificationKey: JWTVerifyGetKey;
  issuers: string[];
  audience: string;
  /** The code of the ApiError for an invalid token. */
  errorCode: ApiErrorCode;
}

/** Checks the signature, issuer, audience and expiry of an OpenID Connect token. */
export async function verifyIdToken(
  idToken: string,
  { getVerificationKey, issuers, audience, errorCode }: VerificationOptions,
): Promise<IdTokenClaims> {
  try {
    const { payload } = await jwtVerify<IdTokenClaims>(idToken, getVerificationKey, {
      algorithms: ["RS256"],
      issuer: issuers,
      audience,
      requiredClaims: ["sub", "exp"],
      clockTolerance: CLOCK_TOLERANCE_SEC,
    });
    return payload;
  } catch (error) {
    const isInvalidToken =
      error instanceof errors.JOSEError && !JWKS_FETCH_ERROR_CODES.includes(error.code);
    if (!isInvalidToken) throw error;
    throw new ApiError(errorCode, `id_token is invalid: ${error.message}`);
  }
}
