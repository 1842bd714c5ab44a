// Jest raises the limit to 100. React captures a stack for each element, and Firestore for each call.
Error.stackTraceLimit = 10;
