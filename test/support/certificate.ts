import { generate } from 'selfsigned';

export type Certificate = { cert: string; key: string };

const DNS_NAME = 2;
const IP_ADDRESS = 7;

/** A self-signed certificate for localhost and 127.0.0.1. Clients trust it as their `ca`. */
export async function createCertificate(): Promise<Certificate> {
  const pems = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [
          { type: DNS_NAME, value: 'localhost' },
          { type: IP_ADDRESS, ip: '127.0.0.1' },
        ],
      },
    ],
  });
  return { cert: pems.cert, key: pems.private };
}
