import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Request } from 'express';
import sharp from 'sharp';
import type { SampleArticle } from './samplePublications.js';

const CONTENT_DIRECTORY = path.join(import.meta.dirname, 'content');
const ILLUSTRATION_DIRECTORY = path.join(CONTENT_DIRECTORY, 'illustrations');

export function getOrigin(request: Request): string {
    return `${request.protocol}://${request.host}`;
}

export function readContentFile(relativePath: string): string {
    return readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8');
}

/** Returns the article's body with its image URLs resolved against `origin`. */
export function readArticleHtml(slug: string, origin: string): string {
    return readContentFile(`articles/${slug}.html`).replaceAll('src="/', `src="${origin}/`);
}

/** The result is constant within a UTC day, so feed bodies and their ETags are too. */
export function getPublishedDate(article: SampleArticle): Date {
    const publishedDate = new Date();
    publishedDate.setUTCHours(-article.ageHours, 0, 0, 0);
    return publishedDate;
}

export function getIllustrationPath(name: string): string {
    return `/images/${name}.png`;
}

export function listIllustrationNames(): string[] {
    return readdirSync(ILLUSTRATION_DIRECTORY).map((fileName) => path.parse(fileName).name);
}

export function renderIllustrationPng(name: string): Promise<Buffer> {
    return sharp(path.join(ILLUSTRATION_DIRECTORY, `${name}.svg`))
        .png()
        .toBuffer();
}
