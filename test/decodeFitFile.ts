import FitParser, { type ParsedFit } from 'fit-file-parser';

/** Rejects on a wrong CRC, a truncated record or trailing bytes, all of which the parser's defaults accept. */
export function decodeFitFile(bytes: Uint8Array): Promise<ParsedFit> {
  return new FitParser({ force: false, strict: true }).parseAsync(Buffer.from(bytes));
}
