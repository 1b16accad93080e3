/** Returns `node` and its descendants. iOS nests children in `props`, and Android beside them. */
export function listNodes(node) {
  const children = [node.children ?? node.props.children ?? []].flat().filter(Boolean);
  return [node, ...children.flatMap(listNodes)];
}

export function listTexts(tree) {
  return listNodes(tree).flatMap((node) => node.props.text ?? []);
}

/** Returns the distinct colours of `tree`, outermost first. */
export function listColors(tree) {
  return [...new Set(JSON.stringify(tree).match(/#[0-9A-F]{6,8}/gi))];
}

/** Returns the link of the whole widget, followed by those of its parts. */
export function listLinks(tree) {
  return JSON.stringify(tree).match(/twelves:[^"]+/g);
}
