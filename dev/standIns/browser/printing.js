/** Opens the page that a phone would print. */
const printing = {
  printHtml: async (html) => {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};

export default printing;
