.ending {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 4px;
    text-align: center;
    user-select: none;
}

.scrolling .ending {
    margin-top: 56px;
}

.ending svg {
    width: 40px;
    margin-bottom: 10px;
    border-radius: 10px;
}

.ending h2 {
    font: 700 calc(11px + 0.5rem) / 1.3 var(--serif);
}

.ending p {
    max-width: min(100%, 22em);
    text-wrap: balance;
}

.ending button {
    min-width: 220px;
    min-height: 52px;
    padding-inline: 24px;
    border-radius: 14px;
    color: var(--accent);
    font: 600 16px / 22px var(--sans);
}

.ending button:first-of-type {
    margin-top: 16px;
    background: var(--surfaceVariant);
    color: var(--onSurface);
}
