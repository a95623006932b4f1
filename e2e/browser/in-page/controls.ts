import { listVisibleElements } from './elements';

const MIN_TARGET_SIZE = 44;
const ROLE_SELECTOR =
  'input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=slider], [role=switch], [role=tab]';
/** React Native Web makes each enabled Pressable focusable, with or without a role. */
const CONTROL_SELECTOR = `${ROLE_SELECTOR}, [tabindex="0"]`;

function listViolations(control: HTMLElement): string[] {
  const name = control.ariaLabel ?? control.innerText;
  const { offsetWidth, offsetHeight } = control;
  const violations = [];
  if (!control.matches(ROLE_SELECTOR)) violations.push(`"${name}" has no role`);
  // An icon is a private-use character, which is not a name.
  if (!/[\p{L}\p{N}]/u.test(name)) violations.push(`A ${control.role ?? 'control'} has no name`);
  if (Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE) {
    violations.push(`"${name}" measures ${offsetWidth} x ${offsetHeight}`);
  }
  return violations;
}

export function findControlViolations(): string[] {
  return listVisibleElements(CONTROL_SELECTOR).flatMap(listViolations);
}
