const path = require('node:path');

// The preset gives every asset the id 1. A file name lets tests tell pictures and sounds apart.
module.exports = {
  process: (_, filePath) => ({ code: `module.exports = '${path.basename(filePath)}';` }),
};
