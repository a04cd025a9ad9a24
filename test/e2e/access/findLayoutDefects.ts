/**
 * Lists the layout defects of the open dialog or, without one, of the screen, including content that is scrolled away.
 * Runs in the page through `page.evaluate`, so it can reference nothing outside its body.
 */
export function findLayoutDefects(): string[] {
  const TOLERANCE_PX = 1;
  /** Seven calendar columns of 48 dp do not fit 320 dp, so the minimum width is Apple's 44. */
  const MIN_TARGET_SIZE = { width: 44, height: 48 };
  const MIN_SCROLL_VIEWPORT_HEIGHT = 96;
  const CONTROL_SELECTOR = 'input, a, button, [role=button], [role=radio], [role=switch], [role=tab]';

  type Box = Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'>;
  type Item = { element: Element; label: string; box: Box; textNode?: Node };

  const phone = document.querySelector('[data-testid=phone]')!;
  const root = phone.querySelector('[role=dialog], [role=alertdialog]') ?? phone;
  const defects = new Set<string>();
  const formatLabel = (text: string | null) => JSON.stringify(text?.trim().slice(0, 40));
  const isScrollable = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowY);

  function listAncestors(element: Element): Element[] {
    return element === phone ? [phone] : [element, ...listAncestors(element.parentElement!)];
  }

  function listWords(): Item[] {
    const words: Item[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let textNode = walker.nextNode(); textNode; textNode = walker.nextNode()) {
      const element = textNode.parentElement!;
      const label = formatLabel(element.textContent);
      const fontSize = parseFloat(getComputedStyle(element).fontSize);
      for (const { 0: word, index } of textNode.textContent!.matchAll(/[^\s\-–/]+/g)) {
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        const rects = [...range.getClientRects()];
        if (rects.some(({ top }) => top > rects[0].top + fontSize / 2)) defects.add(`broken word: "${word}"`);
        for (const { left, right, top, height } of rects) {
          // The em square, because a font's ascent and descent exceed its glyphs.
          const emTop = top + (height - fontSize) / 2;
          words.push({ element, label, textNode, box: { left, right, top: emTop, bottom: emTop + fontSize } });
        }
      }
    }
    return words;
  }

  function listElements(selector: string): Item[] {
    return [...root.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility())
      .map((element) => ({
        element,
        label: `<${element.role ?? element.localName}> ${formatLabel(element.ariaLabel ?? element.textContent)}`,
        box: element.getBoundingClientRect(),
      }));
  }

  function checkContainment({ element, label, box }: Item) {
    let { top, bottom } = box;
    for (const ancestor of listAncestors(element)) {
      const style = getComputedStyle(ancestor);
      const isClipping = style.overflowX !== 'visible' || ancestor === phone;
      const isPainted = style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderWidth !== '0px';
      if (!isClipping && !isPainted) continue;
      const frame = ancestor.getBoundingClientRect();
      const contentTop = frame.top - ancestor.scrollTop;
      const contentBottom = contentTop + (isScrollable(ancestor) ? ancestor.scrollHeight : frame.height);
      const excess = Math.max(frame.left - box.left, box.right - frame.right, contentTop - top, bottom - contentBottom);
      if (excess > TOLERANCE_PX) return void defects.add(`${isClipping ? 'clipped' : 'overflowing'}: ${label}`);
      if (!isScrollable(ancestor)) continue;
      if (frame.height < Math.min(MIN_SCROLL_VIEWPORT_HEIGHT, ancestor.scrollHeight - TOLERANCE_PX)) {
        defects.add(`scroll viewport too short: ${Math.round(frame.height)} px`);
      }
      // Scrolling reaches the item if the scroll viewport is itself unclipped.
      ({ top, bottom } = frame);
    }
  }

  function checkTargetSize({ label, box }: Item) {
    const [width, height] = [box.right - box.left, box.bottom - box.top].map(Math.round);
    if (width < MIN_TARGET_SIZE.width || height < MIN_TARGET_SIZE.height) {
      defects.add(`target too small: ${label} is ${width}x${height}`);
    }
  }

  function intersectBoxes(first: Box, second: Box): Box {
    return {
      left: Math.max(first.left, second.left),
      right: Math.min(first.right, second.right),
      top: Math.max(first.top, second.top),
      bottom: Math.min(first.bottom, second.bottom),
    };
  }

  function checkOverlaps(items: Item[]) {
    const placedItems = items.map((item) => {
      const ancestors = listAncestors(item.element);
      const scrollParent = ancestors.find(isScrollable) ?? phone;
      // A toast floats above the screen, in a layer of its own.
      const layer = ancestors.find((node) => node.role === 'alert' && getComputedStyle(node).position === 'absolute');
      const visibleBox = intersectBoxes(item.box, scrollParent.getBoundingClientRect());
      return { ...item, scrollParent, layer, visibleBox };
    });
    for (const [index, first] of placedItems.entries()) {
      for (const second of placedItems.slice(index + 1)) {
        if (first.layer !== second.layer) continue;
        const boxKey = first.scrollParent === second.scrollParent ? 'box' : 'visibleBox';
        const { left, right, top, bottom } = intersectBoxes(first[boxKey], second[boxKey]);
        if (Math.min(right - left, bottom - top) <= TOLERANCE_PX) continue;
        const isOwnContent = !first.textNode && first.element.contains(second.element);
        if (!isOwnContent) defects.add(`overlap: ${first.label} and ${second.label}`);
      }
    }
  }

  const controls = listElements(CONTROL_SELECTOR);
  const items = [...controls, ...listElements('svg'), ...listWords()];
  controls.forEach(checkTargetSize);
  items.forEach(checkContainment);
  checkOverlaps(items);
  return [...defects];
}
