export function getShowName(fileName: string): string {
  return (
    fileName.replace(/(\.(mvr|zip|csv|tsv|txt))+$/i, '').trim() || fileName
  );
}
