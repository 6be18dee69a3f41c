const STATUS_BY_CODE = {
  invalidRequest: 400,
  invalidResetCode: 400,
  invalidCredentials: 401,
  unauthorized: 401,
  subscriptionExpired: 402,
  httpsRequired: 403,
  notFound: 404,
  clockAhead: 409,
  productInUse: 409,
  recordConflict: 409,
  projectDeleted: 410,
  payloadTooLarge: 413,
  parentNotFound: 422,
  invalidImage: 422,
  priceListEmpty: 422,
  priceListUnsupported: 422,
  priceListUnreadable: 422,
  priceListTooLarge: 422,
  priceListHasQuestions: 422,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
};

/** A failure with an `ErrorCode` of openapi.yaml. `details` join the response body. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.details = details;
  }

  toJSON() {
    return {code: this.code, message: this.message, ...this.details};
  }
}
