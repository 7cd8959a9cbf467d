module.exports = { PRINT_ROUTE: '/__dev/pdf', PDF_WORKER_ROUTE: '/__dev/pdf.worker.mjs' };
