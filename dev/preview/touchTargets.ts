import type {Insets} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../src/theme';
import {getNativeProp} from './nativeProps';

const TARGET_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
/** A switch's `input` is excluded: the phone draws the system's own control. */
const TARGET_SELECTOR = `:is(${TARGET_ROLES.map(role => `[role="${role}"]`).join()}):not(input), input:not([role]), textarea`;

function getTouchSize(element: HTMLElement): {width: number; height: number} {
  const hitSlop = (getNativeProp(element, 'hitSlop') ?? 0) as Insets | number;
  const {
    top = 0,
    bottom = 0,
    left = 0,
    right = 0,
  } = typeof hitSlop === 'number'
    ? {top: hitSlop, bottom: hitSlop, left: hitSlop, right: hitSlop}
    : hitSlop;
  return {width: element.offsetWidth + left + right, height: element.offsetHeight + top + bottom};
}

/** Describes each visible control that is smaller than `MIN_TOUCH_SIZE`, including its `hitSlop`. */
export function listSmallTouchTargets(): string[] {
  return [...document.querySelectorAll<HTMLElement>(TARGET_SELECTOR)]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .flatMap(element => {
      const {width, height} = getTouchSize(element);
      const name = element.ariaLabel ?? element.textContent;
      return Math.min(width, height) < MIN_TOUCH_SIZE ? `"${name}" is ${width}x${height}` : [];
    });
}
