for (const [name, exported] of globalThis.outside.modules) jest.doMock(name, () => exported);
