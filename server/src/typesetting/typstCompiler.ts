import { join } from 'node:path';
import { NodeCompiler, type CompileDocArgs } from '@myriaddreamin/typst-ts-node-compiler';
import { ASSETS_DIRECTORY } from './assetPaths.js';
import { listFontDirectories } from './fonts.js';

const TEMPLATE_DIRECTORY = join(ASSETS_DIRECTORY, 'pdf');

export interface TypstFile {
    /** The path by which the template reads the file, relative to the templates. */
    path: string;
    bytes: Buffer;
}

interface CompileRequest {
    templateName: 'coverDocument.typ' | 'issueDocument.typ';
    /** Reaches the template as JSON, so its strings are never markup. */
    data: object;
    files?: TypstFile[];
}

// The compiler has no option to ignore system fonts, and scanning them delays the first build.
process.env.FONTCONFIG_FILE = join(ASSETS_DIRECTORY, 'fonts.conf');

const compiler = NodeCompiler.create({
    workspace: TEMPLATE_DIRECTORY,
    // Unlike `fontBlobs`, these are read only when a document needs them.
    fontArgs: [{ fontPaths: listFontDirectories() }],
});

export function compilePdf(request: CompileRequest): Buffer {
    return compileDocument(request, (source) => compiler.pdf(source, { pdfTags: false }));
}

export function compileSvg(request: CompileRequest): string {
    return compileDocument(request, (source) => compiler.plainSvg(source));
}

/** Exports from the source, since a result of `compile` keeps its pages until garbage collection. */
function compileDocument<Output>(
    { templateName, data, files = [] }: CompileRequest,
    exportDocument: (source: CompileDocArgs) => Output,
): Output {
    try {
        for (const file of files) {
            compiler.mapShadow(join(TEMPLATE_DIRECTORY, file.path), file.bytes);
        }
        return exportDocument({
            mainFilePath: join(TEMPLATE_DIRECTORY, templateName),
            inputs: { data: JSON.stringify(data) },
        });
    } catch (error) {
        // The compiler reports its diagnostics in `code` and leaves `message` empty.
        const reason = error instanceof Error && 'code' in error ? error.code : error;
        throw new Error(`Compilation of templateName=${templateName} failed: ${String(reason)}`, {
            cause: error,
        });
    } finally {
        compiler.resetShadow();
        // Typst otherwise retains the layout of every document that it has compiled.
        compiler.evictCache(0);
    }
}
