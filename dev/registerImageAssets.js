// Lets a Node script import modules that bundle images. Each image resolves to its path.
require.extensions['.jpg'] = (imageModule, filePath) => {
  imageModule.exports = filePath;
};
