/** Makes the browser download the data or blob `url` as `fileName`. */
export function saveFile(url: string, fileName: string): void {
    const link = document.createElement('a');
    link.href = url;
    link.download = fileName;
    link.click();
}
