export * from 'npm:yup@1.7.1';
