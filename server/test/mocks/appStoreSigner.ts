import {
    BasicConstraintsExtension,
    Extension,
    X509CertificateGenerator,
    type X509Certificate,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(0x05, 0x00);
const CA_EXTENSION = new BasicConstraintsExtension(true);
const APPLE_INTERMEDIATE_EXTENSION = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const APPLE_LEAF_EXTENSION = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);

interface CertifiedKey {
    certificate: X509Certificate;
    privateKey: CryptoKey;
}

export interface AppStoreSigner {
    rootCertificatePem: string;
    signPayload: (payload: object) => Promise<string>;
}

async function createCertifiedKey(
    subject: string,
    extensions: Extension[],
    issuer?: CertifiedKey,
): Promise<CertifiedKey> {
    const { privateKey, publicKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, true, [
        'sign',
        'verify',
    ]);
    const certificate = await X509CertificateGenerator.create({
        subject,
        issuer: issuer?.certificate.subject ?? subject,
        notBefore: new Date('2020-01-01'),
        notAfter: new Date('2100-01-01'),
        publicKey,
        signingKey: issuer?.privateKey ?? privateKey,
        signingAlgorithm: KEY_ALGORITHM,
        extensions,
    });
    return { certificate, privateKey };
}

/** Signs payloads as the App Store does, under a newly generated root certificate. */
export async function createAppStoreSigner(): Promise<AppStoreSigner> {
    const root = await createCertifiedKey('CN=Test Root', [CA_EXTENSION]);
    const intermediate = await createCertifiedKey(
        'CN=Test Intermediate',
        [CA_EXTENSION, APPLE_INTERMEDIATE_EXTENSION],
        root,
    );
    const leaf = await createCertifiedKey('CN=Test Leaf', [APPLE_LEAF_EXTENSION], intermediate);
    const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
    return {
        rootCertificatePem: root.certificate.toString('pem'),
        signPayload: (payload) =>
            new SignJWT({ ...payload, signedDate: Date.now() })
                .setProtectedHeader({ alg: 'ES256', x5c })
                .sign(leaf.privateKey),
    };
}
