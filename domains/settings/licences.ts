export interface Licence {
  packageName: string;
  identifier: string;
  text: string;
}

/** Reads the file that `npm run assets:licences` writes. */
export function parseLicences(fileText: string): Licence[] {
  return fileText.split('\n').map((row) => {
    const [packageName = '', identifier = '', quotedText = '""'] = row.split('\t');
    return { packageName, identifier, text: String(JSON.parse(quotedText)) };
  });
}
