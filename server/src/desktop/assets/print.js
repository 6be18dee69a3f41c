document
  .getElementById('print-button')
  .addEventListener('click', () => window.print());

// A page margin cannot read the document, so it takes the reference from a custom property.
const {reference} = document.querySelector('.sheet').dataset;
document.documentElement.style.setProperty(
  '--reference',
  JSON.stringify(reference),
);
