import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { PYTHON_PATH } from '../../dev/scripts/environment';

interface PdfPage {
  text: string;
  /** The images that the page draws. */
  imageCount: number;
}

export function readPdf(bytes: Buffer): PdfPage[] {
  const { stdout, stderr, status } = spawnSync(PYTHON_PATH, [path.join(__dirname, 'read_pdf.py')], { input: bytes });
  if (status !== 0) throw new Error(`read_pdf.py failed with status=${status}: ${stderr}`);
  return JSON.parse(stdout.toString()) as PdfPage[];
}
