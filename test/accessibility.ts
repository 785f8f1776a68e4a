import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

type HostElement = typeof screen.root;

function isControl({ type, props }: HostElement): boolean {
  // Pressable passes onClick to its host view.
  return (
    String(type) === 'TextInput' || Boolean(props.onClick || props.onPress)
  );
}

function hasRole({ type, props }: HostElement): boolean {
  return (
    String(type) === 'TextInput' ||
    Boolean(props.role ?? props.accessibilityRole)
  );
}

function getText(node: HostElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function getName(element: HostElement): string {
  return (
    element.props['aria-label'] ??
    element.props.accessibilityLabel ??
    getText(element)
  );
}

/** Throws if a control in the rendered native tree lacks a role or a name. */
export function assertControlsAreAccessible(): void {
  const failures = screen.UNSAFE_root.findAll(
    element => typeof element.type === 'string' && isControl(element),
  )
    .filter(
      element =>
        !(hasRole(element) && getName(element).trim()) &&
        !isHiddenFromAccessibility(element),
    )
    .map(
      element =>
        `<${String(element.type)} role="${element.props.role}"> named "${getName(element)}"`,
    );
  if (failures.length > 0) {
    throw new Error(`Controls lack a role or a name:\n${failures.join('\n')}`);
  }
}
