export class DiskFullError extends Error {
  override readonly name = 'DiskFullError';

  constructor(options?: ErrorOptions) {
    super('No space left on the device', options);
  }
}

export class UnreadableImageError extends Error {
  override readonly name = 'UnreadableImageError';

  constructor(source: string, options?: ErrorOptions) {
    super(`Cannot decode the image from ${source}`, options);
  }
}

export class PrintTimeoutError extends Error {
  override readonly name = 'PrintTimeoutError';

  constructor(timeoutMs: number) {
    super(`PDF rendering did not finish within ${timeoutMs} ms`);
  }
}
