import { generateKeyPairSync, randomInt, sign } from 'node:crypto';

import { KJUR } from 'jsrsasign';

const SIGNATURE_ALGORITHM = 'SHA256withECDSA';
const VALID_FROM = '20200101000000Z';
const VALID_UNTIL = '20990101000000Z';

interface Asn1Object {
  getEncodedHex: () => string;
}

// @types/jsrsasign omits these documented classes.
const { OCSPResponse, ResponseData } = KJUR.asn1.ocsp as unknown as Record<
  'OCSPResponse' | 'ResponseData',
  new (parameters: object) => Asn1Object
>;

export interface TestCertificate {
  subject: string;
  certificatePem: string;
  privateKeyPem: string;
}

interface CertificateOptions {
  subject: string;
  /** Without one, the certificate is self-signed. */
  issuer?: TestCertificate;
  extensions: { extname: string; [parameter: string]: unknown }[];
  /** `YYYYMMDDhhmmssZ`. */
  validUntil?: string;
}

/** Uses Node's crypto, because jsrsasign's own signing is very slow under Jest. */
function computeSignatureHex(content: Asn1Object, privateKeyPem: string): string {
  return sign('sha256', Buffer.from(content.getEncodedHex(), 'hex'), privateKeyPem).toString('hex');
}

export function createCertificate(options: CertificateOptions): TestCertificate {
  const { subject, issuer, extensions, validUntil = VALID_UNTIL } = options;
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const content = new KJUR.asn1.x509.TBSCertificate({
    serial: { int: randomInt(1, 2 ** 30) },
    subject: { str: subject },
    issuer: { str: issuer?.subject ?? subject },
    notbefore: VALID_FROM,
    notafter: validUntil,
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: SIGNATURE_ALGORITHM,
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    tbsobj: content,
    sigalg: SIGNATURE_ALGORITHM,
    sighex: computeSignatureHex(content, issuer?.privateKeyPem ?? privateKey),
  });
  return { subject, certificatePem: certificate.getPEM(), privateKeyPem: privateKey };
}

/** Returns a DER-encoded OCSP response that reports `status` for `certificate`. */
export function createOcspResponse(
  certificate: TestCertificate,
  issuer: TestCertificate,
  status: 'good' | 'revoked',
): Buffer {
  const responder = createCertificate({
    subject: '/CN=Test OCSP responder',
    issuer,
    extensions: [{ extname: 'extKeyUsage', array: ['ocspSigning'] }],
  });
  const certid = {
    alg: 'sha256',
    issuerCert: issuer.certificatePem,
    subjectCert: certificate.certificatePem,
  };
  const content = new ResponseData({
    respid: { name: { str: responder.subject } },
    prodat: VALID_FROM,
    array: [
      {
        certid,
        status: { status, time: VALID_FROM },
        thisupdate: VALID_FROM,
        nextupdate: VALID_UNTIL,
      },
    ],
  });
  const response = new OCSPResponse({
    resstatus: 'successful',
    restype: 'ocspBasic',
    tbsresp: content,
    sigalg: SIGNATURE_ALGORITHM,
    sighex: computeSignatureHex(content, responder.privateKeyPem),
    certs: [responder.certificatePem],
  });
  return Buffer.from(response.getEncodedHex(), 'hex');
}
