import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'searchbox', 'switch', 'tab', 'textbox'];
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join();

// The dev panel's handle is narrow by design and is not part of the app.
const EXCLUDED_SELECTOR = '[aria-hidden="true"], [aria-label="Open dev panel"]';

/** Describes each displayed control that lacks a role, an accessible name or the minimum touch target. */
export function listControlViolations(page: Page) {
  return page.evaluate(
    ({ controlSelector, excludedSelector, minTargetSize }) => {
      // A Pressable without a role is only focusable. The empty focusable elements are a Modal's focus trap.
      const controls = document.querySelectorAll<HTMLElement>(`${controlSelector}, [tabindex="0"]:not(:empty)`);
      return [...controls]
        .filter((control) => control.checkVisibility() && !control.closest(excludedSelector))
        .flatMap((control) => {
          // Icons are private-use characters.
          const name = (control.ariaLabel ?? control.innerText).replace(/\p{Private_Use}/gu, '').trim();
          const { offsetWidth: width, offsetHeight: height } = control;
          const violations = [
            !control.matches(controlSelector) && 'no role',
            name === '' && 'no accessible name',
            Math.min(width, height) < minTargetSize && `a target of ${width}×${height}`,
          ];
          return violations.filter(Boolean).map((violation) => `<${control.localName}> "${name}" has ${violation}`);
        });
    },
    { controlSelector: CONTROL_SELECTOR, excludedSelector: EXCLUDED_SELECTOR, minTargetSize: MIN_TARGET_SIZE },
  );
}
