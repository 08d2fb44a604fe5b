/** A Babel plugin that turns `import()` into `require()`, because Jest runs CommonJS and rejects the former. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }, state) {
      const interop = state.addHelper('interopRequireWildcard');
      const [specifier] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => ${interop}(require(${specifier})))`,
      );
    },
  },
});
