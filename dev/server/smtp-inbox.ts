import { EventEmitter, once } from 'node:events';
import { SIGN_IN_CODE_LENGTH } from '@tonelle/engine/schemas/api';
import { emailSchema } from '@tonelle/engine/schemas/primitives';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './loopback';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);
const CODE_TIMEOUT_MS = 30_000;

export interface InboxMessage {
  recipient: string;
  subject: string;
  text: string;
}

export interface SmtpInbox {
  url: string;
  /** Resolves with the newest code for `email` that no earlier call returned, waiting if there is none. */
  waitForCode: (email: string) => Promise<string>;
  stop: () => Promise<void>;
}

/** Starts an SMTP server on loopback that accepts every message and delivers none. */
export async function startSmtpInbox(onMessage?: (message: InboxMessage) => void): Promise<SmtpInbox> {
  const unreadCodes = new Map<string, string | undefined>();
  const arrivals = new EventEmitter();

  function receiveMessage(message: InboxMessage): void {
    unreadCodes.set(message.recipient, CODE_PATTERN.exec(message.text)?.[0]);
    arrivals.emit(message.recipient);
    onMessage?.(message);
  }

  async function waitForCode(email: string): Promise<string> {
    const recipient = emailSchema.parse(email);
    if (!unreadCodes.has(recipient))
      await once(arrivals, recipient, { signal: AbortSignal.timeout(CODE_TIMEOUT_MS) });
    const code = unreadCodes.get(recipient);
    unreadCodes.delete(recipient);
    if (code === undefined) throw new Error(`The message to ${recipient} holds no sign-in code`);
    return code;
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo)
          receiveMessage({ recipient: address, subject, text });
        callback();
      }, callback);
    },
  });
  const port = await listenOnLoopback(smtpServer.server);

  return {
    url: `smtp://127.0.0.1:${port}`,
    waitForCode,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
