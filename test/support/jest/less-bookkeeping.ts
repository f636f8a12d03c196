// React takes a stack trace for each element, which Jest would make a hundred frames long.
Error.stackTraceLimit = 10;
// React also reads this clock for each component, and the preset's mock of it keeps every call.
performance.now = Date.now;
