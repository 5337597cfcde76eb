export * from './ExportPdfSheet';
export * from './PaperSizeControl';
