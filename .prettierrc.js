module.exports = {
  arrowParens: 'avoid',
  singleQuote: true,
};
