// Known answers from qpdf 11. The user password is "user" unless noted, and the owner password is "owner".
export const PLAINTEXT = '% A secret of 25 letters.';
export const FILE_ID = '31415926535897932384626433832795';
export const OBJECT_ID = { objectNumber: 4, generationNumber: 0 };

export const VECTORS = {
  revision2: {
    encryptDict: `<< /Filter /Standard /Length 40 /O <94e8094419662a774442fb072e3d9f19e9d130ec09a4d0061e78fe920f7ab62f>
      /P -4 /R 2 /U <2aa12f26bcf1a217c0f1ee491745f646671475ae85bddf3e3c1a45a8457391cb> /V 1 >>`,
    ciphertext: '4de13f68a85e601264afad1b03892f4f58f0b380871a50fa02',
  },
  revision3: {
    encryptDict: `<< /Filter /Standard /Length 128
      /O <0ba3835f88f90388e74e54584125ce142be0de24c6b0d37746e075b891756671> /P -4 /R 3
      /U <763f954d16622015ee88b60b3eb8f7590122456a91bae5134273a6db134c87c4> /V 2 >>`,
    ciphertext: '9fd4a3f3d76e3d82128a1176e1eb234223e64a75fbd5d37056',
  },
  // The user password is "pässwört€".
  revision3Latin1: {
    encryptDict: `<< /Filter /Standard /Length 128
      /O <0e34955ed7b03fa2091361577b6bf5c8957edf62be6129c09ea6653808a9a7b1> /P -4 /R 3
      /U <850b407013475b87cc84d40321747f860122456a91bae5134273a6db134c87c4> /V 2 >>`,
    ciphertext: 'e44744b411333976e37518ed79bcc3ee256f98b1e203f44c46',
  },
  revision4Rc4: {
    encryptDict: `<< /CF << /StdCF << /CFM /V2 /Length 16 >> >> /Filter /Standard /Length 128
      /O <0ba3835f88f90388e74e54584125ce142be0de24c6b0d37746e075b891756671> /P -4 /R 4 /StmF /StdCF /StrF /StdCF /U <763f954d16622015ee88b60b3eb8f7590122456a91bae5134273a6db134c87c4> /V 4 >>`,
    ciphertext: '9fd4a3f3d76e3d82128a1176e1eb234223e64a75fbd5d37056',
  },
  revision4Aes: {
    encryptDict: `<< /CF << /StdCF << /CFM /AESV2 /Length 16 >> >> /Filter /Standard /Length 128
      /O <0ba3835f88f90388e74e54584125ce142be0de24c6b0d37746e075b891756671> /P -4 /R 4 /StmF /StdCF /StrF /StdCF /U <763f954d16622015ee88b60b3eb8f7590122456a91bae5134273a6db134c87c4> /V 4 >>`,
    ciphertext:
      '51cf80232b8c45221de1f59d33e39aa2731394896b01bd7bcf9d2d22d9f5a5496537026473a9a074ce7f1363307b4399',
  },
  revision4ClearMetadata: {
    encryptDict: `<< /CF << /StdCF << /CFM /AESV2 /Length 16 >> >> /EncryptMetadata false /Filter /Standard /Length 128
      /O <0ba3835f88f90388e74e54584125ce142be0de24c6b0d37746e075b891756671> /P -4 /R 4 /StmF /StdCF /StrF /StdCF /U <fb8f3661d99bba02de37f0c770ae4d2a0122456a91bae5134273a6db134c87c4> /V 4 >>`,
    ciphertext:
      'afa1e03fdd7ca87d40248b703b91b51d780e607268f6f1d27e403ce2ec76421dbf27d11691e4046c32fbe105a85854b6',
  },
  // The user password is "".
  revision4OwnerOnly: {
    encryptDict: `<< /CF << /StdCF << /CFM /AESV2 /Length 16 >> >> /Filter /Standard /Length 128
      /O <566fa873ee33c797cd3b904fdadf814afa34df9a38f6ed41b984e2c6da2aa6f5> /P -4 /R 4 /StmF /StdCF /StrF /StdCF /U <e21cc3d13b0faa9934db7d20f11e333e0122456a91bae5134273a6db134c87c4> /V 4 >>`,
    ciphertext:
      '853aab025adf7d977dc3bb4ab7ebf68296eb83160eece9d972d87f017c8f0135c8dca73a66bb23220dabefd608c925f6',
  },
  revision5: {
    encryptDict: `<< /CF << /StdCF << /CFM /AESV3 /Length 32 >> >> /Filter /Standard /Length 256
      /O <1b0de33f103ca11e5d467f009c841fe793db0b78220e453be96246e74b7a9d2ae9450ced9f2c82c2feab6c373beac4b9>
      /OE <ac28141a9270bcf51955ceaa8d7611e86a32302c2a7ec93a6b7313cc7dd917e8> /P -4 /R 5 /StmF /StdCF /StrF /StdCF
      /U <c00a2ee5b2034c594023f18fe1ad82b27ba155a8265851c84c99034fd8dc0e33c15f4fdbc37f3e448c077e660222be5f>
      /UE <43eeb42ea4e2934fb6c4404002b76c3d46dcbb585e9fc2b89a4aa07ca7176e04> /V 5 >>`,
    ciphertext:
      'b1be8c4c27261b288098587a3251aded85d3df1f62bb4d04e55fe82902b9ca2b55bb1eac294365ab1baad1b3ad79c4d2',
  },
  // The user password is "गुप्त".
  revision6: {
    encryptDict: `<< /CF << /StdCF << /CFM /AESV3 /Length 32 >> >> /Filter /Standard /Length 256
      /O <b2e1fae55bd6c540821845b3633c3569a42301427405a1d92548f93e236202ea02fd5b0a0cd325ce5290bac4bbd2c551>
      /OE <165b373ea6ba3530f038ca37308a5b03b33f46bb5530a4e3434e71356d601f94> /P -4 /R 6 /StmF /StdCF /StrF /StdCF
      /U <ca17495e926af0539f3ef2691d1dc9793424bfd18f124664150e069fb6513f19f57532290d8522a3c4d09842197cbe99>
      /UE <1ad93afa98255734ef9dac43ad839fb2d7fc5f665c60eb846fac66cb21ea6535> /V 5 >>`,
    ciphertext:
      '02f3ca8142950ef05e0f7719df047fe04cc6e55cbad2a836e30ed94089bed293e2305ab8fa4388b75fdd9948c5516bed',
  },
};
