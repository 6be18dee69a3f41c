function isSameGeometry(a, b) {
  const isSameAttribute = name => {
    const [first, second] = [a, b].map(
      geometry => geometry.attributes[name].array,
    );
    return (
      first.length === second.length &&
      first.every((value, index) => value === second[index])
    );
  };
  return a === b || ['position', 'uv'].every(isSameAttribute);
}

function isSameMesh(a, b) {
  return (
    a.materialId === b.materialId &&
    a.wallId === b.wallId &&
    a.matrix.equals(b.matrix) &&
    isSameGeometry(a.geometry, b.geometry)
  );
}

/** True when two descriptions look the same, as after a sync that only restamps records. */
export function isSameDescription(a, b) {
  return (
    a.meshes.length === b.meshes.length &&
    JSON.stringify([a.materials, a.lights]) ===
      JSON.stringify([b.materials, b.lights]) &&
    a.meshes.every((mesh, index) => isSameMesh(mesh, b.meshes[index]))
  );
}
