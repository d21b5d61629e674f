/** Property names and array indexes, such as `['body', 'studentIds', 0]`. */
export type FieldPath = (string | number)[];

export function getField(root: unknown, path: FieldPath): unknown {
  return path.reduce((value, key) => value?.[key], root);
}

/** A copy of `root` with `value` at `path`. */
export function setField<Root>(
  root: Root,
  [key, ...remainingPath]: FieldPath,
  value: unknown,
): Root {
  const copy = Array.isArray(root) ? [...root] : { ...root };
  copy[key] = remainingPath.length > 0 ? setField(copy[key], remainingPath, value) : value;
  return copy as Root;
}
