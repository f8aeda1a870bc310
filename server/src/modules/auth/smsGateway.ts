export interface SmsMessage {
  /** A number in E.164. */
  readonly to: string;
  readonly text: string;
}

export interface SmsGateway {
  sendMessage(message: SmsMessage): Promise<void>;
}

interface HttpSmsGatewayOptions {
  readonly url: string;
  readonly token: string | undefined;
  readonly timeoutMs: number;
}

export function createHttpSmsGateway({ url, token, timeoutMs }: HttpSmsGatewayOptions): SmsGateway {
  return {
    async sendMessage(message) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
        body: JSON.stringify(message),
        // Following a redirect can turn the POST into a GET that succeeds and sends nothing.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`SMS gateway responded with status ${response.status}`);
      }
    },
  };
}
