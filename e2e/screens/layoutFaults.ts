/** Runs in the page. Gives text that leaves the window, a short word split over lines, or a short title cut off. */
export function layoutFaults() {
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));

  function leavesWindow(node) {
    const { left, right } = node.getBoundingClientRect();
    return (left < 0 || right > innerWidth) && !scrollsSideways(node);
  }

  function splitsAWord(node) {
    const isShown = ({ top, height }) => top + height / 2 < node.getBoundingClientRect().bottom;
    return [...node.childNodes].some((text) =>
      [...(text.data ?? '').matchAll(/\b[a-z]{2,14}\b/gi)].some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        return new Set([...range.getClientRects()].filter(isShown).map(({ top }) => top)).size > 1;
      }),
    );
  }

  const cutsATitle = (node) =>
    node.role === 'heading' && node.textContent.length < 30 && node.scrollWidth > node.clientWidth;

  const texts = [...document.querySelectorAll('[dir=auto]')];
  return Object.entries({ leavesWindow, splitsAWord, cutsATitle }).flatMap(([fault, has]) =>
    texts.filter(has).map(({ textContent }) => `${fault}: ${textContent}`),
  );
}
