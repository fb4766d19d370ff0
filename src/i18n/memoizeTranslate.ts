import type { Translate } from './Translate';

/** Caches `t` for one list or report, which requests the same few texts for each of its entries. */
export function memoizeTranslate(t: Translate): Translate {
  const translate = t as (key: string, options?: object) => string;
  const textsByCacheKey = new Map<string, string>();

  function translateOnce(key: string, options?: object): string {
    const cacheKey = options ? key + JSON.stringify(options) : key;
    const text = textsByCacheKey.get(cacheKey) ?? translate(key, options);
    textsByCacheKey.set(cacheKey, text);
    return text;
  }

  return translateOnce as Translate;
}
