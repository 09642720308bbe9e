// Reads an uploaded photo from standard input, and writes the result of `encodePhoto` to standard output.
import { buffer } from 'node:stream/consumers';
import { encodePhoto } from './encode-photo';

process.stdout.write(await encodePhoto(await buffer(process.stdin)));
