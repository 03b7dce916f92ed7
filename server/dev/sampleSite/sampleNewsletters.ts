import type { SendMailOptions } from 'nodemailer';
import { readContentFile, renderIllustrationPng } from './sampleContent.js';

interface SampleNewsletter {
    /** Base name of the body in content/newsletters and of the image in content/illustrations. */
    slug: string;
    senderName: string;
    subject: string;
}

const SAMPLE_NEWSLETTERS: SampleNewsletter[] = [
    {
        slug: 'windowsill',
        senderName: 'The Windowsill',
        subject: 'Your plant is not dying, it is waiting',
    },
    {
        slug: 'loose-type',
        senderName: 'Loose Type',
        subject: 'Five words that escaped from the print shop',
    },
];

async function createMailOptions({
    slug,
    senderName,
    subject,
}: SampleNewsletter): Promise<SendMailOptions> {
    const domain = `${slug}.example.org`;
    return {
        from: { name: senderName, address: `letters@${domain}` },
        subject,
        headers: { 'List-Id': `${senderName} <${domain}>` },
        html: readContentFile(`newsletters/${slug}.html`),
        attachments: [
            {
                filename: `${slug}.png`,
                cid: `lead@${domain}`,
                content: await renderIllustrationPng(slug),
            },
        ],
    };
}

/** Returns nodemailer options without `to`. */
export function createSampleNewsletters(): Promise<SendMailOptions[]> {
    return Promise.all(SAMPLE_NEWSLETTERS.map(createMailOptions));
}
