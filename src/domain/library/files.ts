import type { LessonFile } from '../../generated/api';

const BYTES_PER_KILOBYTE = 1024;

/** Such as "PDF · 180 KB". */
export function describeFile({ name, byteCount }: LessonFile, language: string): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  const megabytes = kilobytes / BYTES_PER_KILOBYTE;
  const size =
    megabytes < 1
      ? `${kilobytes} KB`
      : `${megabytes.toLocaleString(language, { maximumFractionDigits: 1 })} MB`;
  const extension = name.split('.')[1];
  return extension ? `${extension.toUpperCase()} · ${size}` : size;
}
