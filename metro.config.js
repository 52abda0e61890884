const { getDefaultConfig } = require('expo/metro-config');

const { buildPdfViewer } = require('./scripts/buildPdfViewer');

buildPdfViewer();

module.exports = getDefaultConfig(__dirname);
