// Bundles src/pdfViewer/page and pdf.js into one HTML asset that works offline.
import { buildSync } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const pageDirectory = path.resolve(__dirname, '../src/pdfViewer/page');
const outputPath = path.resolve(__dirname, '../assets/generated/pdf-viewer.html');

// A document is untrusted input, so the page can reach neither the network nor other files.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'img-src blob: data:',
  'font-src blob: data:',
].join('; ');

function bundleEntry(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(pageDirectory, fileName)],
    bundle: true,
    minify: true,
    write: false,
    format: 'esm',
    target: ['safari16.4', 'chrome110'],
    loader: { '.wasm': 'binary', '.pfb': 'binary', '.svg': 'empty', '.gif': 'empty' },
  });
  return outputFiles.map((file) => file.text).join('');
}

const html = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=4">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${bundleEntry('styles.css')}</style>
<div id="container" tabindex="0"><div class="pdfViewer"></div></div>
<script type="module">${bundleEntry('main.ts')}</script>
`;

mkdirSync(path.dirname(outputPath), { recursive: true });
writeFileSync(outputPath, html);
