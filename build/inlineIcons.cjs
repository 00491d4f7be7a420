const icons = require('@mdi/js');

/** Turns imports from @mdi/js into constants, since Metro would bundle all 7,000 icons. */
module.exports = ({ types }) => ({
  visitor: {
    Program(program) {
      for (const statement of program.get('body')) {
        if (!statement.isImportDeclaration() || statement.node.source.value !== '@mdi/js') continue;
        const constants = statement.node.specifiers.map(({ imported, local }) => {
          if (!icons[imported.name])
            throw statement.buildCodeFrameError(`There is no icon ${imported.name}.`);
          program.scope.removeBinding(local.name);
          return types.variableDeclarator(local, types.stringLiteral(icons[imported.name]));
        });
        statement.replaceWith(types.variableDeclaration('const', constants));
        program.scope.crawl();
      }
    },
  },
});
