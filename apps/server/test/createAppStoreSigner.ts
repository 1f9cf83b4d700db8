import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';
import { generateKeyPairSync, X509Certificate } from 'node:crypto';

const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const CA_CONSTRAINT = { extname: 'basicConstraints', cA: true };

function issueCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' }),
  }).getPEM();
  return { name, privateKey, certificate: new X509Certificate(pem) };
}

/** Signs payloads as the App Store does, under a newly generated root certificate. */
export function createAppStoreSigner() {
  const root = issueCertificate('Root', [CA_CONSTRAINT]);
  const intermediate = issueCertificate('Intermediate', [CA_CONSTRAINT, INTERMEDIATE_MARKER], root);
  const leaf = issueCertificate('Leaf', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.raw.toString('base64'),
  );
  return {
    rootCertificate: root.certificate,
    signPayload: (payload) =>
      new SignJWT({ ...payload, signedDate: Date.now() })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
