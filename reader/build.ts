/** Bundles the reader pages into JSON modules in reader/generated/, which pageHtml.ts imports. */
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions } from 'esbuild';

const OUTPUT_DIRECTORY = path.join(__dirname, 'generated');
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const PDF_ASSET_PATTERNS = {
    cmaps: /\.bcmap$/,
    standard_fonts: /\.(pfb|ttf)$/,
    wasm: /^(jbig2|openjpeg)\.wasm$/,
};

async function bundleFile(entryPath: string, options: BuildOptions = {}): Promise<string> {
    const { outputFiles } = await build({
        entryPoints: [path.join(__dirname, entryPath)],
        bundle: true,
        minify: true,
        // For a stack trace, V8 parses each running function again, and an IIFE is a whole bundle.
        format: 'esm',
        target: ['safari16.4', 'chrome111'],
        logOverride: { 'empty-import-meta': 'silent' },
        ...options,
        write: false,
    });
    return outputFiles.map((file) => file.text).join('');
}

/** Writes through a rename, so that a running bundler never reads half of a file. */
async function writeModule(name: string, value: object): Promise<void> {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.json`);
    const temporaryPath = `${outputPath}.${process.pid}.tmp`;
    await writeFile(temporaryPath, JSON.stringify(value));
    await rename(temporaryPath, outputPath);
}

async function buildScript(format: string, workerSource?: string): Promise<void> {
    const source = await bundleFile(`${format}/index.ts`);
    await writeModule(format, {
        source,
        hash: createHash('sha256').update(source).digest('base64'),
        workerSource,
    });
}

async function buildStyles(): Promise<void> {
    // Every supported engine reads WOFF2, so the WOFF fallbacks are left out.
    const loader = { '.svg': 'dataurl', '.woff2': 'dataurl', '.woff': 'empty' } as const;
    await writeModule('styles', {
        fontFaces: await bundleFile('styles/fonts.css', { loader }),
        rules: await bundleFile('styles/index.css', { loader }),
    });
}

async function buildPdfAssets(): Promise<void> {
    const assets: Record<string, string> = {};
    for (const [directoryName, pattern] of Object.entries(PDF_ASSET_PATTERNS)) {
        const directory = path.join(PDFJS_DIRECTORY, directoryName);
        for (const fileName of (await readdir(directory)).filter((name) => pattern.test(name))) {
            assets[fileName] = await readFile(path.join(directory, fileName), 'base64');
        }
    }
    await writeModule('pdfAssets', assets);
}

async function main(): Promise<void> {
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    // Without exports, this is a classic script. An opaque origin cannot start a module worker.
    const workerSource = await bundleFile('pdf/worker.ts', { format: 'cjs' });
    await Promise.all([
        buildScript('article'),
        buildScript('epub'),
        buildScript('pdf', workerSource),
        buildStyles(),
        buildPdfAssets(),
    ]);
}

void main();
