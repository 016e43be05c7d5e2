import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';

/** Starts, for one test, an SMTP server that answers 550 to every recipient. Returns its URL. */
export async function startRefusingMailServer(): Promise<string> {
  const smtp = createServer((socket) => {
    socket.write('220 ready\r\n');
    createInterface(socket)
      .on('line', (line) =>
        socket.write(
          line.startsWith('RCPT') ? `550 ${line}\r\n` : '250 ok\r\n',
        ),
      )
      .on('error', () => socket.destroy());
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  return `smtp://127.0.0.1:${(smtp.address() as AddressInfo).port}`;
}
