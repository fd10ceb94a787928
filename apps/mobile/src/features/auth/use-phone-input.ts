import type { PhoneRegion } from '@potluck/domain/phone-regions';
import { useState } from 'react';
import {
  loadDeferredChunk,
  useDeferredChunk,
  useDeferredChunkPreload,
  type ModuleLoaders,
} from '../app-shell/deferred-chunk';

/** The number being typed. `region` and `result` are `null` until the deferred chunk has loaded. */
export function usePhoneInput() {
  useDeferredChunkPreload();
  const loaders = useDeferredChunk();
  const [text, setText] = useState('');
  const [selectedRegion, selectRegion] = useState<PhoneRegion>();

  function parseText({ signInDependencies }: ModuleLoaders, phoneText: string) {
    const { getDeviceRegion, normalizePhoneNumber, parsePartialPhoneNumber } = signInDependencies();
    const defaultRegion = selectedRegion ?? getDeviceRegion();
    return {
      ...parsePartialPhoneNumber(phoneText, defaultRegion),
      result: normalizePhoneNumber(phoneText, defaultRegion),
    };
  }

  function changeText(nextText: string) {
    // Formatting any other edit would move the cursor, or restore a deleted bracket.
    const isDigitAppended = nextText.slice(0, -1) === text && /^[+\d ()-]*\d$/.test(nextText);
    setText(loaders && isDigitAppended ? parseText(loaders, nextText).formattedText : nextText);
  }

  async function loadResult() {
    return parseText(await loadDeferredChunk(), text).result;
  }

  const { region = null, result = null } = loaders ? parseText(loaders, text) : {};
  return { text, region, result, changeText, selectRegion, loadResult };
}
