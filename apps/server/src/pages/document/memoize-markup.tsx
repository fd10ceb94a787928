import { LRUCache } from 'lru-cache';
import { cloneElement, type VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

const MAX_CACHED_CHARACTER_COUNT = 64 * 1024;

/**
 * Returns a component that renders once for each value of its props, which must be JSON values.
 * `renderElement` must depend on nothing else, and return an HTML element rather than a component.
 */
export function memoizeMarkup<Props>(renderElement: (props: Props) => VNode) {
  const elementsByProps = new LRUCache<string, VNode>({ maxSize: MAX_CACHED_CHARACTER_COUNT });

  function cacheElement(key: string, element: VNode): VNode {
    // The copy is one flat string. Every page would traverse the original's many pieces again.
    const html = Buffer.from(renderToString(<>{element.props.children}</>)).toString();
    const cachedElement = cloneElement(
      element,
      { dangerouslySetInnerHTML: { __html: html } },
      null,
    );
    elementsByProps.set(key, cachedElement, { size: key.length + html.length });
    return cachedElement;
  }

  return (props: Props) => {
    const key = JSON.stringify(props);
    // Rendering links an element to its page, which the cache must not retain.
    return cloneElement(elementsByProps.get(key) ?? cacheElement(key, renderElement(props)));
  };
}
