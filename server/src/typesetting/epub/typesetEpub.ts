import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pMap from 'p-map';
import { renderDividerArtPng } from '../coverArt.js';
import { findMaxImageBytes, readFileSizes } from '../imageBudget.js';
import type { IssueContent } from '../issueContent.js';
import { normalizeLabels } from '../normalizeLabels.js';
import type { TypesetEpubRequest, TypesetEpubResult } from '../typesettingTasks.js';
import { assembleIssue } from './assembleIssue.js';
import { createChapter } from './chapter.js';
import type { EpubSection } from './issuePages.js';
import { getMaxChapterBytes, splitSections } from './splitSections.js';

/** The archive is built in memory, so images are downscaled beyond this size. */
const MAX_TOTAL_IMAGE_BYTES = 400_000_000;

export async function typesetEpub(request: TypesetEpubRequest): Promise<TypesetEpubResult> {
    const { outputDirectory, maxPartBytes } = request;
    const content = normalizeLabels(request.content);
    const sections = await createSections(content, maxPartBytes);
    const { fileName, bytes, coverImage } = await assembleIssue(content, sections);
    await writeFile(join(outputDirectory, fileName), bytes, { flush: true });
    const coverBytes = coverImage.bytes;

    const parts = splitSections(sections, maxPartBytes);
    if (bytes.length <= maxPartBytes || parts.length === 1) {
        return { fileName, partFileNames: [fileName], coverBytes };
    }
    const partFileNames: string[] = [];
    for (const [index, partSections] of parts.entries()) {
        const part = await assembleIssue(content, partSections, {
            number: index + 1,
            count: parts.length,
        });
        await writeFile(join(outputDirectory, part.fileName), part.bytes, { flush: true });
        partFileNames.push(part.fileName);
    }
    return { fileName, partFileNames, coverBytes };
}

async function createSections(content: IssueContent, maxPartBytes: number): Promise<EpubSection[]> {
    const { imagePathsBySrc } = content;
    const imageSizes = await readFileSizes(Object.values(imagePathsBySrc));
    const limits = {
        maxChapterBytes: getMaxChapterBytes(maxPartBytes),
        maxImageBytes: findMaxImageBytes(imageSizes, MAX_TOTAL_IMAGE_BYTES),
    };
    const sections: EpubSection[] = [];
    for (const [sectionIndex, { title, articles }] of content.sections.entries()) {
        const sectionId = `section-${sectionIndex + 1}`;
        const requests = articles.map((article, articleIndex) => {
            const id = `${sectionId}-article-${articleIndex + 1}`;
            return { id, article, sectionTitle: title, imagePathsBySrc, ...limits };
        });
        sections.push({
            title,
            dividerName: `${sectionId}.xhtml`,
            art: {
                name: `${sectionId}.png`,
                bytes: await renderDividerArtPng(content.number, sectionIndex),
            },
            chapters: await pMap(requests, createChapter, { concurrency: 1 }),
        });
    }
    return sections;
}
