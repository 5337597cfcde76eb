export * from './ExportFooter';
export * from './ExportPdfSheet';
export * from './PaperSizeControl';
