/** The verdicts and checks have the wording of the server's verify page. */
export const verify = {
  title: 'Verify',
  checkPdf: 'Check a PDF',
  checkReportPdf: 'Check the PDF',
  checkAnotherPdf: 'Check another PDF',
  pdfUnreadable: 'This file cannot be read. Save it to your phone, then choose it again.',
  pdfPrivacy: 'A PDF stays on your phone. Only its fingerprint is sent.',
  scan: 'Scan a code',
  scanAgain: 'Scan again',
  scanAnother: 'Scan another',
  checking: 'Checking…',
  scanner: {
    hint: 'Point at the code on a Handseal report',
    repeatedHint: 'You have already scanned this code',
    showResult: 'Show result',
    permissionNeeded: 'Scan the code on its first page with the camera, or choose the PDF.',
    permissionDenied: 'Allow it in your phone’s settings to scan the code on a report. You can check a PDF without it.',
    cameraError: 'Close any other app that uses it, then try again. You can check a PDF without it.',
  },
  verdicts: {
    genuineLink: {
      title: 'Seal is genuine',
      message:
        'Handseal made this seal. The pages around the code are not checked: choose the PDF to confirm that they belong to it.',
    },
    validReport: {
      title: 'Valid report',
      message: 'This PDF is exactly the report that Handseal made for the seal below.',
    },
    otherSeal: {
      title: 'A different seal',
      message: 'This PDF is genuine, but it does not belong to the code that you scanned. Its own seal is shown below.',
    },
    unknownReport: {
      title: 'PDF not recognised',
      message:
        'Handseal has no record of this PDF. Either it was altered, which saving it again can do, or its owner deleted the file. Ask the sender for the evidence archive.',
    },
    revokedKey: {
      title: 'Seal cannot be confirmed',
      message: 'Handseal has revoked the key that signed this seal, so someone else could have made it.',
    },
    invalidSeal: {
      title: 'Invalid seal',
      message: 'Handseal did not sign this seal. Do not rely on it, and ask the sender for the original.',
    },
    notACode: {
      title: 'Not a Handseal code',
      message: 'This code holds no seal, or was cut short. Scan the code again, or choose the PDF.',
    },
    noInput: {
      title: 'Check a sealed report',
      message: 'Someone sent you a Handseal report? See whether it is exactly what was sealed. You need no account.',
    },
    offline: {
      title: 'No connection',
      message: 'Handseal’s server did not answer, so nothing was checked.',
    },
    serverError: {
      title: 'The check did not finish',
      message: 'Something went wrong on our side, so nothing was checked. Try again in a moment.',
    },
  },
  checks: {
    title: 'What was checked',
    subjects: { seal: 'Seal and timestamp', report: 'Report pages', photos: 'Original photos' },
    states: { passed: 'Confirmed', failed: 'Failed', unchecked: 'Not checked' },
  },
  segments: { label: 'Seal', summary: 'Summary', details: 'Details' },
  seal: {
    contents: 'Contents',
    fileHash: 'File hash: compare it with the report',
    id: 'Seal ID',
    algorithm: 'Algorithm',
    algorithmName: 'SHA-256 + server signature',
    keyId: 'Key ID',
    signature: 'Signature',
    checkedAt: 'Checked, by this phone’s clock',
  },
  limits:
    'A seal proves that photos and entries have existed unchanged since its timestamp. It does not prove when or where a photo was taken, who signed, or that a claim is true.',
  archive: {
    title: 'Check an evidence archive',
    address: 'Verify page',
    hint: 'Paste this address into a browser and choose the archive. It works even after the owner has deleted the file.',
  },
} as const;
