/** Runs in the page. Returns the visible words of ordinary length that wrap onto a second line. */
export function findBrokenWords() {
  const ORDINARY_WORD = /(?<![\p{L}\d@.])\p{L}{2,14}(?![\p{L}\d@])/gu;
  const brokenWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (node.parentElement.closest('[aria-hidden=true]')) continue;
    for (const match of node.textContent.matchAll(ORDINARY_WORD)) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const lineTops = new Set(Array.from(range.getClientRects(), (rect) => Math.round(rect.top)));
      if (lineTops.size > 1) brokenWords.push(match[0]);
    }
  }
  return brokenWords;
}
