export const devices = {
    devices: {
        title: 'Devices',
        emptyTitle: 'Where do you read?',
        emptyMessage: 'Link your e-reader once, and every issue finds its way there.',
        link: 'Link an e-reader',
        others: 'Other e-readers',
    },
    kinds: {
        mailin: {
            title: 'Kindle',
            description: 'Or any e-reader with e-mail',
            error: 'Its address was refused',
            relink: 'Change address',
        },
        tablet: {
            title: 'reMarkable',
            description: 'PDFs you can write on',
            error: 'No longer linked to Inkfold',
            relink: 'Link again',
        },
    },
    statuses: { linked: 'Linked', error: 'Error' },
    deviceMenu: {
        sendTestPage: 'Send a test page',
        sendingTestPage: 'Sending a test page…',
        testPageSent: 'A test page is on its way to your {{name}}',
        copySender: 'Copy the sender to approve',
    },
    unlink: {
        title: 'Unlink your {{name}}?',
        message: 'New issues won’t be sent to it. The ones already on it stay there.',
        confirm: 'Unlink',
    },
    linkMailIn: { title: 'Link your {{name}}', step: 'Step {{number}} of {{total}}' },
    address: {
        title: 'What’s its address?',
        message: 'Every Kindle has an e-mail address of its own. Your issues will be sent there.',
        label: 'E-reader’s address',
        placeholder: 'name@kindle.com',
        hint: 'PocketBook and others work too.',
        required: 'Enter your e-reader’s address.',
        submit: 'Continue',
        instructions: {
            label: 'Find it on Amazon’s website',
            steps: [
                { title: 'Open Content & Devices', subtitle: 'Then choose Preferences' },
                { title: 'Personal Document Settings', subtitle: 'Your Kindle is listed there' },
            ],
        },
    },
    approval: {
        message: 'Your {{name}} only accepts mail from senders you approve. Add this one:',
        senderAddress: 'sender address',
        recipient: 'Sending to {{address}}',
        changeAddress: 'Change',
        skip: 'Skip the test',
        amazon: {
            title: 'Let Amazon know it’s us',
            instructions: {
                label: 'On Amazon’s website',
                steps: [
                    { title: 'Open Content & Devices', subtitle: 'Then choose Preferences' },
                    {
                        title: 'Personal Document Settings',
                        subtitle: 'Scroll to Approved Personal Document E\u2011mail List',
                    },
                    {
                        title: 'Add a new approved e\u2011mail address',
                        subtitle: 'Paste the one above',
                    },
                ],
            },
        },
        other: {
            title: 'Approve our address',
            instructions: {
                label: 'In your e-reader’s account',
                steps: [
                    {
                        title: 'Open its e-mail settings',
                        subtitle: 'Find the list of trusted senders',
                    },
                    { title: 'Add the address above' },
                ],
            },
        },
    },
    confirmation: {
        title: 'Check your {{name}}',
        message: 'A test page is on its way to {{address}}. It usually takes a few minutes.',
        tips: {
            label: 'If it doesn’t arrive',
            network: { title: 'Connect it to Wi-Fi', subtitle: 'Then sync its library' },
            verification: {
                title: 'Look in your own e-mail',
                subtitle: 'You may be asked to confirm the delivery',
            },
            approval: { title: 'Check both addresses', subtitle: 'Then send another test page' },
        },
    },
    linkTablet: {
        title: 'Link your tablet',
        heading: 'One code, just once',
        message: 'Enter a code from reMarkable’s website, and every issue will appear in My files.',
        codeLabel: 'One-time code',
        codePlaceholder: '8 letters',
        codeRequired: 'Enter the 8-letter code.',
        submit: 'Link reMarkable',
        linked: 'Your reMarkable is linked',
        instructions: {
            label: 'Get your code',
            steps: [
                { title: 'Open the code page', subtitle: 'Sign in to reMarkable' },
                { title: 'Copy the code it shows', subtitle: 'Use it right away' },
                { title: 'Enter it above' },
            ],
        },
    },
    catalog: {
        title: 'KOReader',
        description: 'Kobo, Boox, PocketBook',
        on: 'On',
        unused: 'Not opened yet',
        lastUsed: 'Last opened {{date}}',
    },
    linkCatalog: {
        heading: 'A shelf of your issues',
        message:
            'Add Inkfold as a catalogue on your Kobo, Boox or PocketBook, and download any issue there.',
        create: 'Create a password',
        replace: 'Replace password',
        revoke: 'Revoke access',
        instructions: {
            label: 'In KOReader',
            steps: [
                { title: 'Open OPDS catalog', subtitle: 'In the file browser’s search menu' },
                {
                    title: 'Choose Add catalog',
                    subtitle: 'Name it Inkfold and enter the details above',
                },
                { title: 'Tap an issue to download it' },
            ],
        },
    },
    catalogLogin: {
        url: 'Catalogue address',
        username: 'Username',
        password: 'Password',
        passwordShownOnce: 'The password is shown only this once. Its hyphens are optional.',
        passwordHidden: 'The password was shown only once. If you’ve lost it, replace it below.',
    },
    replacePassword: {
        title: 'Replace the password?',
        message:
            'The old one stops working, so you’ll need to enter the new one on each e\u2011reader.',
        confirmLabel: 'Replace',
    },
    revokePassword: {
        title: 'Revoke access?',
        message:
            'Your e-readers won’t be able to open the catalogue. Issues already on them stay there.',
        confirmLabel: 'Revoke',
    },
} as const;
